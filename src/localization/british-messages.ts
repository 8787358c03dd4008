import { billing } from './messages/billing';
import { common, errors, forms, storage, tabs } from './messages/common';
import { forecast } from './messages/forecast';
import { horseEditor, horses, yardList } from './messages/horses';
import { log } from './messages/log';
import { onboarding } from './messages/onboarding';
import { reminders } from './messages/reminders';
import { privacy, settings } from './messages/settings';
import { comfortGuide, hourlyChart, today, turnoutPlan } from './messages/today';
import { forecastAlert, reasons, verdict } from './messages/verdict';
import { rugs, wardrobe } from './messages/wardrobe';
import { manualWeather, place, weather } from './messages/weather';

export const BRITISH_MESSAGES = {
  billing,
  comfortGuide,
  common,
  errors,
  forecast,
  forecastAlert,
  forms,
  horseEditor,
  horses,
  hourlyChart,
  log,
  manualWeather,
  onboarding,
  place,
  privacy,
  reasons,
  reminders,
  rugs,
  settings,
  storage,
  tabs,
  today,
  turnoutPlan,
  verdict,
  wardrobe,
  weather,
  yardList,
};

export type Messages = typeof BRITISH_MESSAGES;
