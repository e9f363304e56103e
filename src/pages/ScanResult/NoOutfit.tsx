import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Action } from '../../components/controls/Action';
import { Message } from '../../components/feedback/Message';
import { Page, PageBody } from '../../components/layout/Page';
import { WholePhoto } from '../../components/photo/WholePhoto';
import { TopBar } from '../../components/layout/TopBar';
import { useScanPicker } from '../../components/scans/useScanPicker';
import type { ScanRecord } from '../../utils/store/types';

export function NoOutfit({ scan }: { scan: ScanRecord }): ReactElement {
  const { pick, dialog } = useScanPicker();
  const navigation = useNavigation();
  return (
    <Page
      footer={
        <>
          <Action
            label="Try another photo"
            onPress={() => pick(scan.sourceType === 'camera' ? 'camera' : 'upload')}
          />
          <Action
            kind="text"
            label="Point at a piece"
            onPress={() => navigation.navigate('Photo', { scanId: scan.id })}
          />
        </>
      }
    >
      <TopBar />
      <PageBody justify="center">
        <WholePhoto scan={scan} />
        <Message
          title="No outfit found"
          detail="It works best on a sharp, well-lit photo in which the clothes fill the frame."
        />
      </PageBody>
      {dialog}
    </Page>
  );
}
