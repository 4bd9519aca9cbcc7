use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use elektrota_server::clock::Clock;

/// A clock that moves only when a test moves it. It starts at 12:00 on 15 January 2027 in Türkiye.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl Default for TestClock {
    fn default() -> Self {
        Self(Mutex::new("2027-01-15T09:00:00Z".parse().unwrap()))
    }
}

impl TestClock {
    pub fn advance_time(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }

    pub fn set_time(&self, rfc3339_time: &str) {
        *self.0.lock().unwrap() = rfc3339_time.parse().unwrap();
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
