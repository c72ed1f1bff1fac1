import { Linking } from 'react-native';
import { notifyFailure } from './notify';

export const openLink = (url: string) => void Linking.openURL(url).catch(notifyFailure);
