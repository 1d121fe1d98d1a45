import { screen } from '@testing-library/react-native';

// Testing Library omits elements that are hidden from screen readers, so these queries match only
// the topmost screen or sheet.

export const getButton = (name) => screen.getByRole('button', { name });

export const queryButton = (name) => screen.queryByRole('button', { name });

export const getSwitch = (name) => screen.getByRole('switch', { name });

export const getInput = (label) =>
  screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');

/** The title of the topmost screen or sheet. */
export const getTitle = () => screen.getAllByRole('heading')[0].props.children;

/** The host elements that contain `element`, innermost first. */
export function getHostAncestors(element) {
  const ancestors = [];
  for (let { parent } = element; parent; parent = parent.parent) {
    if (typeof parent.type === 'string') ancestors.push(parent);
  }
  return ancestors;
}
