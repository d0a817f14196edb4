import type { Calendar } from '../../src/platform/adapters';

import { showSystemDialog } from './systemDialog';

export const calendar: Calendar = {
  async addEvent({ title, location, startsAt, endsAt }) {
    const lines = [title, location, `${startsAt} – ${endsAt}`].map(textContent =>
      Object.assign(document.createElement('p'), { textContent }),
    );
    return (await showSystemDialog('Calendar', ...lines).confirm('Save event')) ? 'saved' : 'cancelled';
  },
};
