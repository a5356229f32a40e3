import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

export type Name = string | RegExp;

export function getAlert(name: Name) {
  return screen.getByRole('alert', { name });
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getCheckbox(name: Name) {
  return screen.getByRole('checkbox', { name });
}

export function getRadio(name: Name) {
  return screen.getByRole('radio', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}

/** Returns the native views of type `hostType`, for those that have no role or label. */
export function listHostElements(hostType: string, root = screen.root) {
  return root.findAll(element => element.type === hostType);
}

export function listSvgTexts(root = screen.root): string[] {
  return listHostElements('RNSVGTSpan', root).flatMap(
    span => span.props.content ?? [],
  );
}

/** Returns the props under `root` that hold NaN or Infinity, as a number or inside a string. */
export function listNonFiniteProps(root = screen.root) {
  return root
    .findAll(element => typeof element.type === 'string')
    .flatMap(({ props }) =>
      Object.entries({ ...props, ...StyleSheet.flatten(props.style) }),
    )
    .filter(([, value]) =>
      [value]
        .flat()
        .some(
          part =>
            ['number', 'string'].includes(typeof part) &&
            /NaN|Infinity/.test(String(part)),
        ),
    );
}
