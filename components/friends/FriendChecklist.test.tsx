import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { MAX_TAG_COUNT } from '../../model/friends/mates';
import { TEST_ACTOR } from '../../test/support/buildNotification';
import { createTestStore } from '../../test/support/createTestStore';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { FriendChecklist } from './FriendChecklist';

const friends = ['selected', 'unselected'].map(id => ({
  ...TEST_ACTOR,
  id,
  handle: id,
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderChecklist(tagCount: number) {
  const { store } = await createTestStore({
    handleRequest: () => ({ body: { items: friends } }),
  });
  await render(
    <Provider store={store}>
      <AppThemeProvider>
        <NavigationContainer>
          <FriendChecklist
            header={<View />}
            selectedIds={['selected']}
            existingTagCount={tagCount - 1}
            onToggle={jest.fn()}
          />
        </NavigationContainer>
      </AppThemeProvider>
    </Provider>,
  );
}

function findOption(handle: string) {
  return screen.findByRole('checkbox', { name: new RegExp(`@${handle}`) });
}

it('allows the last tag below the limit', async () => {
  await renderChecklist(MAX_TAG_COUNT - 1);

  expect(await findOption('unselected')).toBeEnabled();
});

it('allows no further tag at the limit, and names the limit', async () => {
  await renderChecklist(MAX_TAG_COUNT);

  expect(await findOption('unselected')).toBeDisabled();
  expect(screen.getByText('A show can have up to 100 tags.')).toBeOnTheScreen();
});

it('allows removing a tag at the limit', async () => {
  await renderChecklist(MAX_TAG_COUNT);

  expect(await findOption('selected')).toBeEnabled();
});
