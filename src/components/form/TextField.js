import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { SPACE, TYPE } from '../../constants/tokens.js';
import { useColours } from '../../context/ThemeContext.js';
import IconButton from '../IconButton.js';
import Notice from '../Notice.js';
import Text from '../Text.js';
import { useFieldStyles } from './fieldStyles.js';
import Labelled from './Labelled.js';

/** With `lines`, it takes several lines and is at least that many high. */
const TextField = ({ label, error, unit, lines, grow, end, conflictingText, ...input }) => {
  const styles = useFieldStyles();
  const minHeight = lines * TYPE.body.lineHeight + 2 * SPACE.m + 2;
  return (
    <Labelled label={label} error={error} grow={grow}>
      <View style={[styles.box, error && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={useColours().muted}
          maxFontSizeMultiplier={2}
          multiline={Boolean(lines)}
          {...input}
          style={[styles.inside, styles.input, lines && [styles.multiline, { minHeight }]]}
        />
        {unit && (
          <Text colour="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {end}
      </View>
      {Boolean(conflictingText) && (
        <Notice
          tone="warning"
          text={`Another phone just saved this, and Save will replace it:\n${conflictingText}`}
        />
      )}
    </Labelled>
  );
};

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

export const EmailField = (props) => (
  <TextField label="E-mail" inputMode="email" autoComplete="email" {...AS_TYPED} {...props} />
);

export const PasswordField = ({ isNew, ...props }) => {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label="Password"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      end={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          colour="muted"
          label={isShown ? 'Hide what you typed' : 'Show what you typed'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...AS_TYPED}
      {...props}
    />
  );
};

export default TextField;
