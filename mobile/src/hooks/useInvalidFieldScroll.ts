import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** The views of a form's fields that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns the ref for a field's view, which is in `InvalidFieldsContext` while `isInvalid`. */
export function useFieldRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    const field = fieldRef.current;
    if (!isInvalid || !field) return;
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [isInvalid, invalidFields]);
  return fieldRef;
}

interface InvalidFieldScroll {
  invalidFields: Set<View>;
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the view that contains the fields, at the top of the scroll view. */
  contentRef: RefObject<View | null>;
}

function measureTop(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost invalid field whenever `submitCount` changes. */
export function useInvalidFieldScroll(submitCount: number): InvalidFieldScroll {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((tops) =>
      scrollViewRef.current?.scrollTo({ y: Math.min(...tops) }),
    );
  }, [submitCount, invalidFields]);
  return { invalidFields, scrollViewRef, contentRef };
}
