import { showSystemDialog } from './systemDialog';
import type { Calendar } from '../../src/platform/adapters';

export const calendar: Calendar = {
  async addEvent({ title, location, startsAt, endsAt }) {
    const lines = [title, location, `${startsAt} – ${endsAt}`].map(textContent =>
      Object.assign(document.createElement('p'), { textContent }),
    );
    return (await showSystemDialog('Calendar', ...lines).confirm('Save event')) ? 'saved' : 'cancelled';
  },
};
