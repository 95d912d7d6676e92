import { FakePermissions } from '../fakes/FakePermissions';

/** Creates permissions that the panel sets. A request for an undetermined one is granted. */
export function createStubPermissions(): FakePermissions {
  const permissions = new FakePermissions();
  permissions.openSettings = async () => {
    // eslint-disable-next-line no-alert -- The dialog stands in for the system settings.
    window.alert('On a phone, this opens Settings. Here, use the device controls.');
  };
  return permissions;
}
