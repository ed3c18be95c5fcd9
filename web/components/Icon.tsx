import * as icons from 'ionicons/icons';

import { InlineSvg } from './InlineSvg';

const ICON_DATA_URIS = {
  'alert-circle-outline': icons.alertCircleOutline,
  'camera-outline': icons.cameraOutline,
  checkmark: icons.checkmark,
  'checkmark-done': icons.checkmarkDone,
  'chevron-back': icons.chevronBack,
  close: icons.closeOutline,
  'cloud-offline-outline': icons.cloudOfflineOutline,
  'help-circle-outline': icons.helpCircleOutline,
  keypad: icons.keypad,
  'lock-closed-outline': icons.lockClosedOutline,
  'paper-plane-outline': icons.paperPlaneOutline,
  'repeat-outline': icons.repeatOutline,
  'search-outline': icons.searchOutline,
  'time-outline': icons.timeOutline,
};

export type IconName = keyof typeof ICON_DATA_URIS;

/** The SVG is inlined, and not shown as an image, so that it takes the color of the text. */
export function Icon({ name }: { name: IconName }) {
  return <InlineSvg className="icon" markup={ICON_DATA_URIS[name].replace(/^data:[^,]*,/, '')} />;
}
