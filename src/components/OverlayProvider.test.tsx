import {act, renderHook, screen} from '@testing-library/react-native';
import {pressButton} from '../../test/press';
import {ThemeProvider} from '../theme/ThemeProvider';
import {OverlayProvider} from './OverlayProvider';
import {useConfirm} from './useConfirm';
import {useToast} from './useToast';

function Providers({children}) {
  return (
    <ThemeProvider>
      <OverlayProvider>{children}</OverlayProvider>
    </ThemeProvider>
  );
}

function renderOverlays() {
  const {result} = renderHook(() => ({confirm: useConfirm(), showToast: useToast()}), {
    wrapper: Providers,
  });

  function openConfirmation() {
    let answer;
    act(() => {
      answer = result.current.confirm({title: 'Delete the draft?', confirmLabel: 'Delete'});
    });
    return answer;
  }

  return {openConfirmation, showToast: options => act(() => result.current.showToast(options))};
}

describe('useConfirm', () => {
  it.each([
    [true, 'Delete'],
    [false, 'Cancel'],
  ])('resolves to %s when %s is pressed', async (expected, name) => {
    const answer = renderOverlays().openConfirmation();

    await pressButton(name);

    expect(await answer).toBe(expected);
    expect(screen.queryByText('Delete the draft?')).not.toBeOnTheScreen();
  });

  it('resolves to false when another confirmation replaces it', async () => {
    const {openConfirmation} = renderOverlays();
    const firstAnswer = openConfirmation();

    openConfirmation();

    expect(await firstAnswer).toBe(false);
  });
});

describe('useToast', () => {
  it('hides the toast after its duration', () => {
    renderOverlays().showToast({message: 'Saved'});
    expect(screen.getByText('Saved')).toBeVisible();

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  it('restarts the duration for a new toast', () => {
    const {showToast} = renderOverlays();
    showToast({message: 'Saved'});
    act(() => jest.advanceTimersByTime(3000));

    showToast({message: 'Link copied'});
    act(() => jest.advanceTimersByTime(3000));

    expect(screen.getByText('Link copied')).toBeVisible();
  });

  it('runs the action and hides the toast', async () => {
    const onPress = jest.fn();
    renderOverlays().showToast({message: 'Not saved', action: {label: 'Retry', onPress}});

    await pressButton('Retry');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
  });

  it('shows one toast while a dialog is open', () => {
    const {openConfirmation, showToast} = renderOverlays();
    openConfirmation();

    showToast({message: 'Saved'});

    expect(screen.getAllByText('Saved', {includeHiddenElements: true})).toHaveLength(1);
  });
});
