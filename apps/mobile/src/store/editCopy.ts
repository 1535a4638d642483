import type { DeviceCopy } from './editSync';
import { useSession } from './session';
import { writeKept } from './unsavedEdits';

/** The keys of the copies that Edit items has open. */
export const openCopies = new Set<string>();

/** A visit's last write may end after the next visit has begun, which then owns the copy. */
const owners = new Map<string, DeviceCopy>();

export function takeCopy(key: string): DeviceCopy {
  const { token } = useSession.getState();
  let written: string | null | undefined;
  const copy: DeviceCopy = {
    isTakenOver: () => owners.get(key) !== copy,
    write(edit) {
      const json = edit && JSON.stringify(edit);
      // Signing out has erased the account's entries.
      if (json === written || copy.isTakenOver() || useSession.getState().token !== token) return;
      written = json;
      void writeKept(key, json);
    },
  };
  owners.set(key, copy);
  return copy;
}
