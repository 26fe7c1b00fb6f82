import Notice from '../Notice.js';

const PrivateNotice = () => (
  <Notice
    icon="lock-outline"
    text="Private to your account. These pages reach your own devices, and never your partner's."
  />
);

export default PrivateNotice;
