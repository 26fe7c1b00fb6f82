import Brand from '../../components/Brand.js';
import Passages from '../../components/Passages.js';
import Screen from '../../components/Screen.js';
import { useServices } from '../../context/ServicesContext.js';
import { ABOUT } from '../../data/pages.js';

const AboutScreen = () => (
  <Screen title="About">
    <Brand line={`Version ${useServices().version}`} />
    <Passages passages={ABOUT} />
  </Screen>
);

export default AboutScreen;
