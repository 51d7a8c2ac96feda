import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { BottomBar } from '../../components/common/Screen';
import { Touchable } from '../../components/common/Touchable';
import { editorText } from '../../locales/en/editor';
import { getIssueLabel } from '../../locales/en/editorFields';
import { layoutStyles } from '../../styles/theme';
import { useEditor, useEditorState } from './editorContext';
import type { FormIssue } from './form/evaluateForm';
import { type FieldName, REQUIRED_ENTRIES } from './form/formValues';
import { LiveHeadline } from './LiveHeadline';

const MAX_FONT_SCALE = 1.5;

type IssueSummary = { caption: string; detail: string; firstName: FieldName; isError: boolean };

/** Errors take precedence over required entries that are merely empty. null when the form is valid. */
function summarizeIssues(issues: FormIssue[]): IssueSummary | null {
  if (issues.length === 0) return null;
  const text = editorText.footer;
  const missingNames = REQUIRED_ENTRIES.filter((name) =>
    issues.some((issue) => issue.name === name && issue.isEmpty),
  );
  const errors = issues.filter((issue) => !missingNames.some((name) => name === issue.name));
  if (errors.length > 0) {
    const firstName = errors[0].name;
    return {
      caption: text.issueCount(errors.length),
      detail: getIssueLabel(firstName),
      firstName,
      isError: true,
    };
  }
  const detail = missingNames.map((name) => text.requiredEntries[name]).join(', ');
  return { caption: text.stillNeeded, detail, firstName: missingNames[0], isError: false };
}

function IssueLink({ caption, detail, firstName, isError }: IssueSummary) {
  const { store } = useEditor();
  return (
    <Touchable
      label={`${caption}: ${detail}`}
      onPress={() => store.getState().revealField(firstName)}
      style={layoutStyles.row}
    >
      {isError && <Icon name="alert-circle" color="danger" />}
      <View style={layoutStyles.fill}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </AppText>
        <AppText
          variant="labelStrong"
          color={isError ? 'danger' : 'accentText'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

export function EditorFooter({ onRun, isSubmitting }: { onRun(): void; isSubmitting: boolean }) {
  const summary = useEditorState(useShallow((state) => summarizeIssues(state.issues)));
  return (
    <BottomBar style={styles.bar}>
      <View style={styles.status}>{summary ? <IssueLink {...summary} /> : <LiveHeadline />}</View>
      <Button
        label={editorText.run}
        onPress={onRun}
        isDisabled={summary !== null}
        isLoading={isSubmitting}
        style={styles.run}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  status: { flex: 1 },
  run: { minWidth: '32%' },
});
