import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureDialog } from '../../components/overlays/FailureDialog';
import { Icon, type IconName } from '../../components/layout/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { useScanPicker } from '../../components/scans/useScanPicker';
import { useScanTask } from '../../components/scans/useScanTask';
import { checkCanScan } from '../../utils/store/thunks/scans';
import { radius, space } from '../../utils/theme/scales';
import { themedStyles, usePalette } from '../../utils/theme/themedStyles';

export function ScanActions(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { pick, dialog } = useScanPicker();
  const gate = useScanTask(checkCanScan);
  const pasteLink = async () => {
    if ((await gate.run()).ok) navigation.navigate('PasteLink');
  };
  return (
    <View style={styles.actions}>
      <Tile main icon="camera-outline" label="Take photo" onPress={() => pick('camera')} />
      <View style={styles.others}>
        <Tile icon="image-outline" label="Upload photo" onPress={() => pick('upload')} />
        <Tile icon="link-variant" label="Paste link" onPress={pasteLink} />
      </View>
      {dialog}
      <FailureDialog failure={gate.failure} onClose={gate.reset} />
    </View>
  );
}

interface TileProps {
  main?: boolean;
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Tile({ main, icon, label, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const tone = main ? 'onAccent' : 'ink';
  const colour = usePalette()[tone];
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.tile, main && styles.main]}>
      <Icon name={icon} size={main ? 36 : 24} colour={colour} />
      <Type variant={main ? 'heading' : 'strong'} tone={tone}>
        {label}
      </Type>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    actions: { flexDirection: 'row', gap: space.s },
    others: { flexGrow: 1, flexBasis: 0, gap: space.s },
    tile: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: space.m,
      padding: space.l,
      borderRadius: radius.sharp,
      backgroundColor: colours.well,
    },
    main: { flexBasis: 0, backgroundColor: colours.accent },
  }),
);
