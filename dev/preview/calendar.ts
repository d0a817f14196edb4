import { showSystemDialog } from './systemDialog';
import type { Calendar } from '../../src/platform/adapters';

export const calendar: Calendar = {
  async addEvent({ title, location, startsAt, endsAt }) {
    const saveButton = Object.assign(document.createElement('button'), { textContent: 'Save event' });
    const lines = [title, location, `${startsAt} – ${endsAt}`].map(textContent =>
      Object.assign(document.createElement('p'), { textContent }),
    );
    const dialog = showSystemDialog('Calendar', ...lines, saveButton);
    let isSaved = false;
    saveButton.onclick = () => {
      isSaved = true;
      dialog.close();
    };
    await dialog.closed;
    return isSaved ? 'saved' : 'cancelled';
  },
};
