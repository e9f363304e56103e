import isEmpty from 'lodash/isEmpty';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { Note } from '../../components/feedback/Note';
import { Overlay } from '../../components/overlays/Overlay';
import { SizesSheet } from '../../components/preferences/SizesSheet';
import { TextLink } from '../../components/controls/TextLink';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectProfile } from '../../utils/store/selectors';
import { updateProfile } from '../../utils/store/thunks/account';

/** The first result's one offer. It stays for as long as that result is open, so the list does not jump. */
export const SizesPrompt = memo(function SizesPrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const [offered] = useState(profile?.sizesOffered === false);
  const [editing, setEditing] = useState(false);
  useEffect(() => {
    // If this fails, the next result asks again.
    if (offered) void dispatch(updateProfile({ sizesOffered: true }));
  }, [dispatch, offered]);

  return (
    <>
      {offered && isEmpty(profile?.sizes) && (
        <Note text="See only what is in your size">
          <TextLink strong label="Set sizes" onPress={() => setEditing(true)} />
        </Note>
      )}
      {editing && (
        <Overlay>
          <SizesSheet onClose={() => setEditing(false)} />
        </Overlay>
      )}
    </>
  );
});
