import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/testing/fakeAdapters';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  advanceTime,
  openRequestRow,
  renderApp,
  storeSession,
  typeText,
} from '../../../dev/testing/renderApp';

import * as formControlModule from './useFormControl';

it('renders one field for a keystroke', async () => {
  const adapters = createFakeAdapters();
  const api = new FakeApi();
  api.addApplication({ status: 'draft', reference: null });
  await storeSession(adapters, api.user);
  const useFormControl = jest.spyOn(formControlModule, 'useFormControl');
  await renderApp(adapters);
  await openRequestRow();
  await screen.findByLabelText('Shop name');
  await advanceTime(1000);

  useFormControl.mockClear();
  await typeText('Shop name', 'M');
  expect(new Set(useFormControl.mock.calls.flat())).toEqual(new Set(['values.shop_name']));
});
