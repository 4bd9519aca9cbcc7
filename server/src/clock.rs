//! The source of the current time, injected so that tests can advance it.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};

/// Türkiye is on UTC+3 all year.
const TURKEY_UTC_OFFSET: TimeDelta = TimeDelta::hours(3);

pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;

    /// The current date in Türkiye.
    fn get_turkey_date(&self) -> NaiveDate {
        convert_to_turkey_date(self.now())
    }
}

pub fn convert_to_turkey_date(time: DateTime<Utc>) -> NaiveDate {
    (time + TURKEY_UTC_OFFSET).date_naive()
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}
