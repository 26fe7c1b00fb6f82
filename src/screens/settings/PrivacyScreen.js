import Passages from '../../components/Passages.js';
import Screen from '../../components/Screen.js';
import { PRIVACY } from '../../data/pages.js';

const PrivacyScreen = () => (
  <Screen title="Privacy">
    <Passages passages={PRIVACY} />
  </Screen>
);

export default PrivacyScreen;
