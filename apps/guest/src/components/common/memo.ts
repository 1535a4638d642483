import { Component, type ComponentClass, type VNode } from 'preact';

/** Redraws only when a prop changes. Preact's own `memo` would bring in preact/compat. */
export function memo<Props extends object>(draw: (props: Props) => VNode): ComponentClass<Props> {
  return class extends Component<Props> {
    shouldComponentUpdate(next: Props): boolean {
      return (Object.keys(next) as (keyof Props)[]).some((key) => next[key] !== this.props[key]);
    }

    render(): VNode {
      return draw(this.props);
    }
  };
}
