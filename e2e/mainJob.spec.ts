import { runMainJob } from './support/mainJob';
import { expect, test } from './support/test';

for (const language of ['en', 'ar'] as const) {
  test(`a visitor applies, corrects, pays and prints in language=${language}`, async ({ openPhone }) => {
    const phone = await runMainJob(account => openPhone({ account, language }));
    await expect(phone.page.getByRole('dialog', { name: 'Print dialog' })).toContainText(
      /ART-[0-9]{4}-[0-9]{6}/,
    );
  });
}
