import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Deferred } from '../Deferred';
import { FieldList } from '../fields/FieldList';
import { ResultCard } from '../results/ResultCard';
import { Screen } from '../Screen';
import { CompactResultBar } from './CompactResultBar';
import { InvalidInputCard } from './InvalidInputCard';
import { SettlingView } from './SettlingView';
import { useResultFeedback } from './useResultFeedback';

// Beyond this scroll offset the large figure is cut off.
const COMPACT_BAR_SCROLL_OFFSET = 44;
const DEFAULT_RESULT_CARD_HEIGHT = 200;

/**
 * A Screen with a form below its live result. children follow the fields.
 *
 * @param {?object} props.view The props of ResultCard; null while the form is invalid.
 * @param {import('react').ReactNode} [props.resultDetails] Between the result and the fields.
 */
export function LiveResultScreen({ form, view, resultDetails, children, ...screenProps }) {
  const scrollRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [resultCardHeight, setResultCardHeight] = useState(DEFAULT_RESULT_CARD_HEIGHT);
  const invalidField = form.fields.find((field) => field.error);
  const errorText = invalidField ? `${invalidField.label}: ${invalidField.error}` : null;
  useResultFeedback(view, errorText);

  // Retyping a number passes through an empty field. Hiding the card avoids a remount each time.
  const [lastValidView, setLastValidView] = useState(view);
  if (view && view !== lastValidView) {
    setLastValidView(view);
  }

  function scrollToResult() {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      {...screenProps}
      scrollRef={scrollRef}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > COMPACT_BAR_SCROLL_OFFSET)
      }
      overlay={
        isScrolled ? (
          <CompactResultBar view={view} errorText={errorText} onPress={scrollToResult} />
        ) : null
      }
    >
      <SettlingView activityKey={form.inputs}>
        {lastValidView ? (
          <View
            style={{ display: view ? 'flex' : 'none' }}
            onLayout={({ nativeEvent }) =>
              setResultCardHeight(nativeEvent.layout.height || resultCardHeight)
            }
          >
            <ResultCard {...lastValidView} />
          </View>
        ) : null}
        {view ? null : (
          <InvalidInputCard
            field={invalidField}
            actions={form.actions}
            errorText={errorText}
            minHeight={resultCardHeight}
          />
        )}
        <Deferred>{resultDetails}</Deferred>
      </SettlingView>
      <FieldList form={form} />
      {children}
    </Screen>
  );
}
