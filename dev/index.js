import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import DevRoot from '@/dev/DevRoot';

registerRootComponent(DevRoot);
