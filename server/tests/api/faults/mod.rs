mod database_outage;
mod event_overflow;
mod fuzzing;
mod mail_outage;
mod overload;
mod process;
