import { RADIUS, SPACE, TARGET, TYPE } from '../../constants/tokens.js';
import { makeStyles } from '../../context/ThemeContext.js';

export const useFieldStyles = makeStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.sheet,
  },
  invalid: { borderColor: colours.health },
  inside: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
  },
  input: { fontFamily: TYPE.body.fontFamily, fontSize: TYPE.body.fontSize, color: colours.text },
  // Beyond maxHeight the input scrolls internally, which keeps the caret above the keyboard.
  multiline: {
    maxHeight: 180,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.m,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: SPACE.m },
}));
