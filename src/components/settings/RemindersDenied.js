import { useServices } from '../../context/ServicesContext.js';
import Button from '../Button.js';
import Notice from '../Notice.js';

const RemindersDenied = () => (
  <Notice
    tone="warning"
    text="Reminders are off, because this phone does not allow Cradlenote's notifications."
  >
    <Button
      look="soft"
      title="Open the phone's settings"
      onPress={useServices().systemSettings.open}
    />
  </Notice>
);

export default RemindersDenied;
