mod ownership;
mod photos;
mod reminder_notifications;
mod storage;
mod validation;
mod vehicles;
