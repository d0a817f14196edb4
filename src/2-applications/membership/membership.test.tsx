import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/testing/fakeAdapters';
import { FakeApi } from '../../../dev/testing/FakeApi';
import { CATALOGUE, createFieldDef, SERVICE } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  storeSession,
  typeText,
} from '../../../dev/testing/renderApp';

function createOption(key, label, address = null) {
  return { key, labelAr: label, labelEn: label, address };
}

const MEMBERSHIP_SERVICE = {
  ...SERVICE,
  kind: 'membership',
  fields: [
    createFieldDef({
      key: 'club',
      labelEn: 'Club',
      type: 'select',
      options: [
        createOption('al_khor', 'Al Khor', { zone: '74' }),
        createOption('al_sadd', 'Al Sadd'),
        createOption('lusail', 'Lusail'),
      ],
    }),
    createFieldDef({
      key: 'membership_type',
      labelEn: 'Membership type',
      type: 'select',
      options: [createOption('new', 'New'), createOption('renewal', 'Renewal')],
    }),
    createFieldDef({ key: 'member_name', labelEn: 'Member' }),
    createFieldDef({
      key: 'address',
      labelEn: 'Address',
      type: 'address',
      parts: [createFieldDef({ key: 'zone', labelEn: 'Zone', type: 'number' })],
    }),
  ],
};

const MEMBERSHIP = {
  id: 'membership-1',
  licenceId: 'licence-1',
  clubKey: 'al_sadd',
  clubNameAr: 'السد',
  clubNameEn: 'Al Sadd',
  memberName: 'Hamad Al-Kuwari',
  address: { zone: '55' },
  validFrom: '2026-02-18',
  validTo: '2027-02-17',
  renewalOpensOn: '2026-12-19',
  renewalOpen: true,
};

let api;

async function openForm(memberships = [MEMBERSHIP]) {
  const adapters = createFakeAdapters();
  api = new FakeApi();
  api.addRoute('get', '/catalogue', () => [200, { ...CATALOGUE, services: [MEMBERSHIP_SERVICE] }]);
  api.addRoute('get', '/memberships', () => [200, memberships]);
  await storeSession(adapters, api.user);
  await renderApp(adapters);
  await pressElement('tab', 'Services');
  await pressButton(/Register or renew/);
  await pressButton('Register or renew');
  await screen.findByLabelText('Zone');
}

async function selectClub(name) {
  await pressButton(/^Club:/);
  await pressElement('radio', name);
}

describe('the address', () => {
  it("is prefilled from the club's record, and saved", async () => {
    await openForm();
    await selectClub('Al Khor');
    await advanceTime(2000);
    expect([...api.applications.values()][0].values.address).toEqual({ zone: '74' });
  });

  it('is prefilled from an earlier membership of the club', async () => {
    await openForm();
    await selectClub('Al Sadd');
    expect(screen.getByLabelText('Zone')).toHaveDisplayValue('55');
  });

  it('loses its prefilled value when the club changes', async () => {
    await openForm();
    await selectClub('Al Khor');
    await selectClub('Lusail');
    expect(screen.getByLabelText('Zone')).toHaveDisplayValue('');
  });

  it('keeps a typed value when the club changes', async () => {
    await openForm();
    await typeText('Zone', '12');
    await selectClub('Al Khor');
    expect(screen.getByLabelText('Zone')).toHaveDisplayValue('12');
  });
});

describe('Renewal', () => {
  async function renewMembership() {
    await openForm();
    const draft = api.addApplication({
      status: 'draft',
      reference: null,
      renewedApplicationId: 'application-0',
      definition: MEMBERSHIP_SERVICE,
      values: { club: 'al_sadd', membership_type: 'renewal', member_name: 'Hamad Al-Kuwari' },
    });
    api.addRoute('post', '/licences/licence-1/renewal', () => [200, draft]);
    await pressElement('radio', 'Renewal');
    await pressButton(/Hamad Al-Kuwari/);
  }

  it('opens the prefilled draft of the chosen membership', async () => {
    await renewMembership();
    expect(await screen.findByDisplayValue('Hamad Al-Kuwari')).toBeOnTheScreen();
  });

  it('leaves no second draft behind', async () => {
    await renewMembership();
    await advanceTime(2000);
    expect(api.applications.size).toBe(1);
  });

  it('says so when the account has no membership', async () => {
    await openForm([]);
    await pressElement('radio', 'Renewal');
    expect(await screen.findByText('Nothing to renew')).toBeOnTheScreen();
  });
});
