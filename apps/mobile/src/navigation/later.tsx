import * as screens from './laterScreens';

export type LaterScreens = typeof screens;

/** A phone has every screen at hand. The web build fetches these after its first. */
export function later<Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] {
  return screens[name];
}
