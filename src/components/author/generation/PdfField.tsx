import { StyleSheet, View } from 'react-native';

import { Card, TouchableCard } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { useDevice } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { PickedFile } from '@/services/device/types';
import { MAX_PDF_MEGABYTES, MEGABYTE } from '@/utils/generationForm';

export interface FileFieldProps {
  files: PickedFile[];
  errorMessage: string | undefined;
  onChange(files: PickedFile[]): void;
}

export function PdfField({ files: [pdf], errorMessage, onChange }: FileFieldProps) {
  const device = useDevice();
  const picking = useAction(async () => onChange(await device.pickPdf()));
  return (
    <Field label="PDF" hint={`Up to ${MAX_PDF_MEGABYTES} MB and 50 pages`} errorMessage={errorMessage}>
      {pdf ? (
        <Card style={layout.row}>
          <IconTile icon="document-text-outline" tone="ai" size={44} />
          <View style={layout.fill}>
            <Text variant="subheading" numberOfLines={2}>
              {pdf.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {Math.max(0.1, pdf.byteCount / MEGABYTE).toFixed(1)} MB
            </Text>
          </View>
          <IconButton icon="close" label="Remove the PDF" onPress={() => onChange([])} />
        </Card>
      ) : (
        <TouchableCard label="Choose a PDF" onPress={picking.run} style={styles.picker}>
          <IconTile icon="document-attach-outline" tone="ai" size={48} />
          <Text variant="subheading">Choose a PDF</Text>
          <Text variant="caption" color="textMuted">
            A worksheet, a chapter or your slides
          </Text>
        </TouchableCard>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center', gap: 4, paddingVertical: 20 } });
