/** Like a phone's permission, it is granted only after a request. */
export function createFakePermission(permissionName) {
  let isAllowed = true;
  let isRequested = false;

  return {
    async requestPermission() {
      isRequested = true;
      return isAllowed;
    },

    /** @param {boolean} isGranted The result of the following requests. */
    setPermission(isGranted) {
      isAllowed = isGranted;
    },

    assertGranted() {
      if (!isRequested || !isAllowed) {
        throw new Error(`Missing ${permissionName} permission: isRequested=${isRequested}, isAllowed=${isAllowed}`);
      }
    },
  };
}
