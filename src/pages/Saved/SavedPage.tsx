import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/layout/Page';
import { Segments } from '../../components/controls/Segments';
import { Type } from '../../components/layout/Type';
import { space } from '../../utils/theme/scales';
import { CollectionList } from './CollectionList';
import { FavouriteGrid } from './FavouriteGrid';

const SEGMENTS = { favourites: 'Favourites', collections: 'Collections' };

export function SavedPage(): ReactElement {
  const [segment, setSegment] = useState<keyof typeof SEGMENTS>('favourites');
  return (
    <Page inTab>
      <View style={styles.header}>
        <Type role="heading" variant="display">
          Saved
        </Type>
        <Segments labels={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'favourites' ? <FavouriteGrid /> : <CollectionList />}
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.m, padding: space.gutter, paddingBottom: space.l } });
