import * as screens from './laterScreens';

export type LaterScreens = Pick<typeof screens, keyof typeof screens & `${string}Screen`>;

/** A phone has every screen at hand. The web build fetches these after its first. */
export function later<Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] {
  return screens[name];
}
