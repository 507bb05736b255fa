// Callers are type-checked against the phone's modules only. This fails to
// compile when a web twin stops offering what its phone module does.
type Fits<Phone, Web extends Phone> = Web;

export type Twins = [
  Fits<
    typeof import('../components/device/CameraView'),
    typeof import('../components/device/CameraView.web')
  >,
  Fits<
    typeof import('../components/device/DateField'),
    typeof import('../components/device/DateField.web')
  >,
  Fits<typeof import('./crash/index'), typeof import('./crash/index.web')>,
  Fits<
    typeof import('./device/attention'),
    typeof import('./device/attention.web')
  >,
  Fits<
    typeof import('./device/geolocation'),
    typeof import('./device/geolocation.web')
  >,
  Fits<
    typeof import('./device/network'),
    typeof import('./device/network.web')
  >,
  Fits<
    typeof import('./device/permissions'),
    typeof import('./device/permissions.web')
  >,
  Fits<
    typeof import('./device/pickFile'),
    typeof import('./device/pickFile.web')
  >,
  Fits<
    typeof import('./device/serverAddress'),
    typeof import('./device/serverAddress.web')
  >,
  Fits<typeof import('./device/share'), typeof import('./device/share.web')>,
  Fits<
    typeof import('./device/tokenStore'),
    typeof import('./device/tokenStore.web')
  >,
  Fits<
    typeof import('./device/useFullscreen'),
    typeof import('./device/useFullscreen.web')
  >,
  Fits<
    typeof import('./device/useKeepAwake'),
    typeof import('./device/useKeepAwake.web')
  >,
  Fits<
    typeof import('./device/useKeyboardShortcuts'),
    typeof import('./device/useKeyboardShortcuts.web')
  >,
  Fits<
    typeof import('./push/showNotification'),
    typeof import('./push/showNotification.web')
  >,
];
