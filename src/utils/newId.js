import { toTimeOrderedId } from '@cradlenote/core/ids.js';
import uuid from 'react-native-uuid';

export const newId = () => toTimeOrderedId(uuid.v4(), Date.now());
