export const lock = {
  title: 'Sijil is locked',
  message: 'Unlock to see your vehicles and records',
  unlock: 'Unlock',
  failed: 'That didn’t work. Try again.',
  usePasscode: 'You can unlock with this device’s passcode.',
  unlockPrompt: 'Unlock Sijil',
  enablePrompt: 'Turn on the lock',
  disablePrompt: 'Turn off the lock',
  notEnrolled:
    'To use the lock, first set up face or fingerprint recognition in this device’s settings.',
  noDeviceLock:
    'This device has no screen lock, so Sijil can’t lock here or confirm that it’s you. Set one up, or turn the lock off on another device.',
};
