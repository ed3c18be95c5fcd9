import {
  createQrModules,
  ERROR_CORRECTION_LEVELS,
  type QrMedium,
  QUIET_ZONE_MODULE_COUNT,
} from '@core/qrCode';
import { fixedColors } from '@core/tokens';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** A QR code that is black on white in either color scheme. `size` includes the quiet zone. */
export function QrCode({ url, size, medium }: { url: string; size: number; medium: QrMedium }) {
  const moduleSize = size / createQrModules(url, medium).size;
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the quiz link"
      style={{ overflow: 'hidden', borderRadius: moduleSize * 1.5 }}
    >
      <QRCode
        value={url}
        size={size}
        quietZone={QUIET_ZONE_MODULE_COUNT * moduleSize}
        ecl={ERROR_CORRECTION_LEVELS[medium]}
        color={fixedColors.ink}
        backgroundColor={fixedColors.paper}
      />
    </View>
  );
}
