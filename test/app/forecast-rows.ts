import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** What a screen reader says for `node`: its label or, without one, its content in order. */
function listSpokenParts(node: ReactTestInstance | string): string[] {
  if (typeof node === 'string') return [node];
  if (node.props['aria-hidden']) return [];
  const label: string | undefined = node.props['aria-label'];
  return label ? [label] : node.children.flatMap(listSpokenParts);
}

export function listForecastRows(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Day: / })
    .map((row) => listSpokenParts(row).join(' | '));
}
