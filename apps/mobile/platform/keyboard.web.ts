// A browser resizes the page for its keyboard, so the phone's library would only add to the download.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from 'react-native';
