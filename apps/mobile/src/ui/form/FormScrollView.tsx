import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Room under the focused field for a line of suggestions and the footer, which rises too.
const KEYBOARD_CLEARANCE = 144;
// Taller than a step's heading, so that an error in the first field leaves the heading whole.
const ERROR_SCROLL_MARGIN = 140;

/** The views of the fields that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** Keeps the focused field visible, and scrolls to the first error when `failureCount` grows. */
export function FormScrollView({
  failureCount,
  children,
}: {
  failureCount: number;
  children: ReactNode;
}): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    async function scrollToFirstError(): Promise<void> {
      const content = contentRef.current;
      if (!content || invalidFields.size === 0) return;
      const tops = await Promise.all([...invalidFields].map((field) => measureTop(field, content)));
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_SCROLL_MARGIN) });
    }
    // The error messages are laid out by the next frame.
    const frame = requestAnimationFrame(scrollToFirstError);
    return () => cancelAnimationFrame(frame);
  }, [failureCount, invalidFields]);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} className="gap-5 px-4 pb-8 pt-3">
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
