import Button from '../Button.js';
import { Failure } from '../Notice.js';

/** The button of a server form, with its failure above it. */
const Submit = ({ form, ...button }) => (
  <>
    <Failure error={form.error} />
    <Button {...button} busy={form.busy} onPress={form.submit} />
  </>
);

export default Submit;
