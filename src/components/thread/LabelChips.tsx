import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ThreadLabel } from '@/lib/mailTypes';

import { Badge } from '../Badge';

/** The first label, and the number of the others. */
export function LabelChips({ labels }: { labels: ThreadLabel[] }): ReactElement | null {
  const [firstLabel, ...otherLabels] = labels;
  if (!firstLabel) return null;
  return (
    <>
      <Badge label={firstLabel.name} style={styles.chip} />
      {otherLabels.length > 0 && <Badge label={`+${otherLabels.length}`} style={styles.chip} />}
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '40%', borderRadius: 6 } });
