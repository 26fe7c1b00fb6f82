import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useAction } from '../../hooks/useAction.js';
import { interruptedPhotos, pickPhotos } from '../../services/photoPicker.js';
import { keepPicture } from '../../store/diary.js';
import Button from '../Button.js';
import { Line } from '../Layout.js';
import Notice from '../Notice.js';

const SOURCES = {
  camera: { title: 'Camera', icon: 'camera-outline', what: 'the camera' },
  gallery: { title: 'Gallery', icon: 'image-outline', what: 'your photos' },
};

/** Adds up to `room` photos, giving each one's id to `onAdd`. */
const AddPhotos = ({ room, onAdd }) => {
  const dispatch = useDispatch();
  const { photoPermission, systemSettings } = useServices();
  const babyId = useShownBaby().id;
  const [denied, setDenied] = useState(null);

  const { run, busy, error } = useAction(async (getUris) => {
    for (const uri of (await getUris()).slice(0, room))
      onAdd(await dispatch(keepPicture(babyId, uri)));
  });

  const pickFrom = async (source) => {
    const isAllowed = await photoPermission.request(source);
    const uris = isAllowed ? await pickPhotos(source, room) : null;
    setDenied(uris ? null : SOURCES[source].what);
    return uris ?? [];
  };

  const resume = useEffectEvent(() => run(interruptedPhotos));
  useEffect(() => {
    resume();
  }, []);

  return (
    <>
      <Line>
        {Object.entries(SOURCES).map(([source, { title, icon }]) => (
          <Button
            key={source}
            grow
            look="soft"
            title={title}
            icon={icon}
            busy={busy}
            disabled={room <= 0}
            onPress={() => run(() => pickFrom(source))}
          />
        ))}
      </Line>
      {error && (
        <Notice
          tone="error"
          text="That picture couldn't be added. Try another, or free some space."
        />
      )}
      {denied && (
        <Notice tone="warning" text={`Cradlenote isn't allowed to use ${denied}.`}>
          <Button look="soft" title="Open the phone's settings" onPress={systemSettings.open} />
        </Notice>
      )}
    </>
  );
};

export default AddPhotos;
