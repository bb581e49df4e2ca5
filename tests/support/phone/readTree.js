import { StyleSheet } from 'react-native';
import { phone } from './phone';

const PRESSABLE = /^(button|link|tab|radio|checkbox|switch|menuitem|option)$/;

const isHost = (node) => typeof node.type === 'string';

const hostChildren = (node) =>
  node.children.flatMap((child) =>
    typeof child === 'string' || isHost(child) ? [child] : hostChildren(child),
  );

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

const isHidden = ({ props }) =>
  props['aria-hidden'] ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  StyleSheet.flatten(props.style)?.display === 'none';

const kindOf = ({ type, props }, role) => {
  if (/^RNCAndroid.*Picker$/.test(type)) return 'select';
  if (type === 'TextInput') return 'input';
  if (PRESSABLE.test(role) || props.onClick) return 'button';
  return type === 'Text' ? 'text' : 'group';
};

const describe = (node) => {
  const { props } = node;
  const role = props.role ?? props.accessibilityRole;
  const kind = kindOf(node, role);
  const state = (name) => props[`aria-${name}`] ?? props.accessibilityState?.[name];
  return {
    node,
    kind,
    role,
    label: props['aria-label'] ?? props.accessibilityLabel ?? props.alt,
    testID: props.testID,
    texts: [],
    value: kind === 'select' ? props.items[props.selected]?.label : props.value,
    checked: state('checked') ?? state('selected'),
    disabled: state('disabled') || props.editable === false || props.enabled === false,
  };
};

/** Lists what the top sheet, or else the focused screen, shows (see journey/find.js). */
export const readTree = (root) => {
  const elements = [];
  let topSheet;

  const visit = (node, above) => {
    if (typeof node === 'string') {
      phone.problems.push(`Text outside <Text> crashes a phone: "${node}"`);
      return [];
    }
    if (isHidden(node)) return [];
    const id = elements.length;
    const element = { ...describe(node), id, path: [...above, id] };
    elements.push(element);
    if (node.type === 'Modal') topSheet = id;
    if (element.kind === 'input' || element.kind === 'select') return [];

    const texts =
      node.type === 'Text'
        ? [textOf(node)]
        : hostChildren(node).flatMap((child) => visit(child, element.path));
    if (element.kind !== 'group') element.texts = texts;
    return texts;
  };

  hostChildren(root).forEach((node) => visit(node, []));
  return elements.filter(({ path }) => topSheet === undefined || path.includes(topSheet));
};
