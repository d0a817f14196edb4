import { Account } from './support/Account';
import { createMembership, SAMPLE_PHOTO_PATH } from './support/applications';
import { openMembershipForm } from './support/memberships';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function selectClub(phone: Phone, searchText: string, clubName: string): Promise<void> {
  await phone.tapButton(/^Club:/);
  await phone.page.getByRole('dialog').getByRole('searchbox').fill(searchText);
  await phone.page.getByRole('radio', { name: clubName }).click();
}

async function registerMember(phone: Phone, memberName: string, idNumber: string): Promise<void> {
  await openMembershipForm(phone);
  await selectClub(phone, 'sadd', 'Al Sadd');
  await phone.getInput('Member’s name').fill(memberName);
  await phone.getInput('Member’s Qatar ID').fill(idNumber);
  await phone.selectDate('Date of birth', '2015-05-20');
  for (const label of ['Zone', 'Street', 'Building']) {
    await phone.getInput(label).fill('55');
  }
  await phone.uploadFile('Member’s photo', SAMPLE_PHOTO_PATH);
  await phone.submitForm();
}

test('a parent registers two children, and the rows name them', async ({ openPhone }) => {
  const phone = await openPhone({ account: await Account.createApplicant() });
  await registerMember(phone, 'Jassim Al-Thani', '31563400111');
  await phone.tapButton('Home');
  await registerMember(phone, 'Maha Al-Thani', '31563400222');
  await phone.tapButton('Home');
  await phone.tapTab('My requests');
  await expect(phone.getRow('Jassim Al-Thani')).toContainText('Submitted');
  await expect(phone.getRow('Maha Al-Thani')).toContainText('Submitted');
});

test("the second child's form has the club's address from the first request", async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createMembership(account, 'submitted');
  const phone = await openPhone({ account });
  const firstRequest = phone.page.waitForResponse(/\/applications\/[^/]+$/);
  await openMembershipForm(phone);
  await firstRequest;

  await selectClub(phone, 'sadd', 'Al Sadd');

  await expect(phone.getInput('Street')).toHaveValue('840');
});

test('an earlier photo is offered under the name of its child', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createMembership(account, 'submitted');
  const phone = await openPhone({ account });

  await openMembershipForm(phone);

  await expect(phone.getSlot('Member’s photo')).toContainText('Jassim Al-Thani');
});

test('a second membership of the same club and member is refused', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createMembership(account, 'issued');
  const phone = await openPhone({ account });
  await registerMember(phone, 'Jassim Al-Thani', '31563400111');
  await expect(phone.getText('This member already belongs to this club')).toBeVisible();
});

test('an issued membership shows its club and member', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createMembership(account, 'issued');
  const phone = await openPhone({ account });
  await phone.tapTab('Licences');
  await phone.tapRow('Al Sadd membership');
  await expect(phone.getText(/^ClubAl Sadd$/)).toBeVisible();
  await expect(phone.getText(/^Member.Jassim Al-Thani.$/)).toBeVisible();
});
