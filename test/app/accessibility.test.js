import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, renderApp } from '../renderApp';
import { scanLabel } from '../scanSteps';
import { openScreen, SCREEN_NAMES } from '../screenSteps';

/** The host view of a Pressable has onClick. One that is not accessible only enlarges a target. */
function isControl(element) {
  const { type, props } = element;
  const isPressable = type === 'View' && props.onClick !== undefined && props.accessible;
  return (isPressable || type === 'TextInput') && !isHiddenFromAccessibility(element);
}

function describeControl(element) {
  const { type, props } = element;
  const [firstText] = within(element).queryAllByText(/\S/);
  return {
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    name: props['aria-label'] ?? props.accessibilityLabel ?? firstText?.props.children,
  };
}

describe('controls', () => {
  it.each(SCREEN_NAMES)('have a role and a name in %s', async (screenName) => {
    await openScreen(screenName);

    const controls = screen.root.findAll(isControl).map(describeControl);

    expect(controls).not.toHaveLength(0);
    expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  });
});

describe('announcements', () => {
  const { announceForAccessibility } = AccessibilityInfo;

  it('name the screen that opens', async () => {
    await openScreen('Settings');

    expect(announceForAccessibility).toHaveBeenLastCalledWith('Settings');
  });

  it('name the screen that Back returns to', async () => {
    await openScreen('About');

    await pressButton('Back');

    expect(announceForAccessibility).toHaveBeenLastCalledWith('Settings');
  });

  it('name the sheet that opens', async () => {
    await openScreen('a menu');

    expect(announceForAccessibility).toHaveBeenLastCalledWith('Country');
  });

  it('name a running task', async () => {
    await renderApp({ enabledFaults: ['ocrHangs'] });

    await scanLabel('Scan a label');

    expect(announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Reading/));
  });
});
