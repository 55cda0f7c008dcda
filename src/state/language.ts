import {currentUserApi} from '../api/currentUserApi';
import type {Language} from '../api/schema';
import {i18n, matchLanguage} from '../i18n';
import type {KeyValueCache, Services} from '../services/types';
import {readCachedValue, writeCachedValue} from '../utils/cache';
import type {AppThunk} from './rootReducer';
import {selectCurrentUser} from './sessionSlice';

const LANGUAGE_CACHE_KEY = 'language';

type LanguageSetting = {
  language: Language;
  /** False for a choice that the account lacks, because it was made as a guest or offline. */
  isSynced: boolean;
};

function readSetting(cache: KeyValueCache) {
  return readCachedValue<LanguageSetting>(cache, LANGUAGE_CACHE_KEY);
}

async function applySetting(cache: KeyValueCache, setting: LanguageSetting) {
  if (i18n.language !== setting.language) {
    await i18n.changeLanguage(setting.language);
  }
  await writeCachedValue(cache, LANGUAGE_CACHE_KEY, setting);
}

export async function restoreLanguage({cache, deviceLanguage}: Services): Promise<void> {
  const setting = await readSetting(cache);
  await i18n.changeLanguage(setting?.language ?? matchLanguage(deviceLanguage.getLanguageTags()));
}

/** Sends an unsynced choice to the account, or else adopts the account's language. */
export function syncLanguage(): AppThunk {
  return async (dispatch, getState, {cache}) => {
    const setting = await readSetting(cache);
    const user = selectCurrentUser(getState());
    if (!user) {
      return;
    }
    if (!setting || setting.isSynced) {
      await applySetting(cache, {language: user.language, isSynced: true});
      return;
    }
    const {language} = setting;
    const {error} = await dispatch(currentUserApi.endpoints.updateCurrentUser.initiate({language}));
    // The user may have switched again while the request ran.
    if (!error && i18n.language === language) {
      await applySetting(cache, {language, isSynced: true});
    }
  };
}

/** Switches the language at once, also for a guest or offline. */
export function changeLanguage(language: Language): AppThunk {
  return async (dispatch, _getState, {cache}) => {
    await applySetting(cache, {language, isSynced: false});
    await dispatch(syncLanguage());
  };
}
