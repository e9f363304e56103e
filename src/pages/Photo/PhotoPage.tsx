import { useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import type { Point } from '../../../core/api/scans';
import { centreOf, holds } from '../../../core/boxes';
import { Action } from '../../components/controls/Action';
import { CorrectionSheet } from '../../components/corrections/CorrectionSheet';
import { IconAction } from '../../components/controls/IconAction';
import type { PageProps } from '../../components/navigation/routes';
import { Overlay } from '../../components/overlays/Overlay';
import { Page } from '../../components/layout/Page';
import { BoxOverlay, DrawnBox } from '../../components/photo/BoxOverlay';
import { TopBar } from '../../components/layout/TopBar';
import { Type } from '../../components/layout/Type';
import { othersIn } from '../../utils/format/look';
import { placeBadges } from '../../utils/format/placeBadges';
import { placeBox, WHOLE_PHOTO, type Rect, type Size } from '../../utils/format/photoLayout';
import { useScanPhoto } from '../../utils/store/pictureHooks';
import { useScanResult } from '../../utils/store/useScanResult';
import { onPhoto } from '../../utils/theme/palette';
import { radius, space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { ChosenItem } from './ChosenItem';
import { PointingHelp } from './PointingHelp';
import { TouchedPhoto } from './TouchedPhoto';
import { usePointing } from './usePointing';
import { NO_ZOOM, onPhotoAt, placeZoomed } from './zoom';

/** A tap this near a number's middle is meant for it. Any further, and it may be for a small piece beside it. */
const ON_NUMBER = 14;
const BUTTON_SCALE = 2.5;
const SPINNER = 36;
/** Fixed, so that the photo never moves under a finger. */
const PANEL_HEIGHT = 156;

const middleOf = ({ left, top, width, height }: Rect): Point => ({
  x: left + width / 2,
  y: top + height / 2,
});

/** All of a scan's photo, to point at what was missed or misread. */
export function PhotoPage({ route, navigation }: PageProps<'Photo'>): ReactElement {
  const styles = useStyles();
  const { scanId, reboxId } = route.params;
  const { scan, items, people } = useScanResult(scanId);
  const uri = useScanPhoto(scanId);
  const pointing = usePointing(scanId, { items, people }, reboxId);
  const { chosen, asked } = pointing;
  const [frame, setFrame] = useState<Size>();
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [editing, setEditing] = useState(false);

  function surface(photo: Size, room: Size): ReactElement {
    const placed = placeZoomed(photo, room, zoom);
    function tap(place: Point): void {
      const onNumber = placeBadges(items, placed, room).findIndex(
        (badge) => badge && Math.hypot(middleOf(badge).x - place.x, middleOf(badge).y - place.y) < ON_NUMBER,
      );
      const point = onPhotoAt(place, placed);
      if (onNumber >= 0) pointing.choose(items[onNumber]!.id);
      else if (holds(WHOLE_PHOTO, point)) pointing.tap(point);
    }
    const spot = asked && middleOf(placeBox(asked, placed));
    return (
      <TouchedPhoto {...{ uri, photo, zoom }} frame={room} onZoom={setZoom} onTap={tap} onBox={pointing.draw}>
        <BoxOverlay
          items={items}
          others={othersIn(people)}
          frame={room}
          photo={placed}
          openId={asked ? undefined : chosen?.id}
        />
        {asked && asked.w > 0 && <DrawnBox rect={placeBox(asked, placed)} />}
        {spot && (
          <ActivityIndicator
            aria-label="Looking"
            color={onPhoto.accent}
            style={[styles.spinner, { left: spot.x - SPINNER / 2, top: spot.y - SPINNER / 2 }]}
          />
        )}
      </TouchedPhoto>
    );
  }

  function panel(): ReactElement {
    if (!chosen) return <PointingHelp people={people} onRead={pointing.readPerson} />;
    if (pointing.reboxing) {
      return (
        <View style={styles.rebox}>
          <Type role="heading" variant="heading">
            Drag a new box around it
          </Type>
          <Type variant="small" tone="quiet" numberOfLines={1}>
            {chosen.name}
          </Type>
          <Action kind="outline" label="Keep this box" onPress={() => pointing.setReboxing(false)} />
        </View>
      );
    }
    return (
      <ChosenItem
        item={chosen}
        onShop={() => navigation.popTo('ScanResult', { scanId, open: { itemId: chosen.id } })}
        onEdit={() => setEditing(true)}
        onClose={() => pointing.choose(undefined)}
      />
    );
  }

  const zoomedIn = zoom.scale > 1;
  const closer = { scale: BUTTON_SCALE, centre: centreOf(chosen?.box ?? WHOLE_PHOTO) };
  return (
    <Page>
      <TopBar title="Your photo">
        <IconAction
          icon={zoomedIn ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={zoomedIn ? 'Zoom out' : 'Zoom in'}
          onPress={() => setZoom(zoomedIn ? NO_ZOOM : closer)}
        />
      </TopBar>
      <View
        testID="photo-room"
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      >
        {scan?.photo && frame?.height ? surface(scan.photo, frame) : null}
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.words}>
        {panel()}
      </ScrollView>
      {editing && chosen && (
        <Overlay>
          <CorrectionSheet
            scanId={scanId}
            item={chosen}
            onRebox={() => pointing.setReboxing(true)}
            onClose={() => setEditing(false)}
          />
        </Overlay>
      )}
    </Page>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    room: { flex: 1, overflow: 'hidden', backgroundColor: colours.well },
    panel: { flexGrow: 0, height: PANEL_HEIGHT },
    words: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
    rebox: { gap: space.s, paddingTop: space.s },
    spinner: {
      position: 'absolute',
      width: SPINNER,
      height: SPINNER,
      borderRadius: radius.round,
      backgroundColor: onPhoto.veil,
    },
  }),
);
