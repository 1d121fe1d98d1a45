import { useSyncExternalStore } from 'react';
import { StyleSheet, Text } from 'react-native';
import { textStyles } from '../../../src/theme';
import ToolButton from '../../tools/ToolButton';
import ToolDialog from '../../tools/ToolDialog';
import ToolRow from '../../tools/ToolRow';
import { systemPrompts } from './systemPrompts';

export default function SystemPrompt() {
  const prompt = useSyncExternalStore(systemPrompts.subscribe, systemPrompts.current);
  if (!prompt) return null;

  return (
    <ToolDialog title={prompt.title}>
      <Text style={styles.text}>{prompt.text}</Text>
      <ToolRow>
        {prompt.answers.map((answer) => (
          <ToolButton key={answer} label={answer} onPress={() => prompt.answer(answer)} />
        ))}
      </ToolRow>
    </ToolDialog>
  );
}

const styles = StyleSheet.create({
  text: textStyles.body,
});
