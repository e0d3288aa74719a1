import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export async function loadIconFont(): Promise<void> {
  document.fonts.add(await new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`).load());
}
