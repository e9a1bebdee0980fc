/// <reference types="expo/types" />
/// <reference types="react-native-css/types" />
/// <reference types="jest" />
