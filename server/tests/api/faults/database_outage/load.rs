//! Two replicas that receive writes before, during and after a database outage.

use std::cell::{Cell, RefCell};
use std::collections::HashSet;

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::stations::build_station;
use crate::support::{Driver, EventSocket, ProblemAssertions, TestApp, wait_until};

const WRITERS_PER_REPLICA: usize = 3;
const ACKNOWLEDGED_WRITES_PER_PHASE: usize = 20;
const FAILED_WRITES_IN_OUTAGE: usize = 10;
const STATION_ID: &str = "S1";

/// The state after the outage.
pub struct Recovery<'a> {
    /// Uses the first replica.
    driver: Driver<'a>,
    /// Opened on the second replica before the outage.
    socket: EventSocket,
    acknowledged_ids: HashSet<Value>,
}

/// Writes through both replicas while `begin_outage` and then `end_outage` run. Panics if a write
/// fails with anything but 503.
pub async fn write_through_outage<'a>(
    [app, replica]: [&'a TestApp; 2],
    begin_outage: impl AsyncFnOnce(),
    end_outage: impl AsyncFnOnce(),
) -> Recovery<'a> {
    app.insert_stations([build_station(STATION_ID, 41.0, 29.0)])
        .await;
    let socket = EventSocket::connect(replica).await;
    let driver = Driver::create(app).await;
    let replica_driver = Driver {
        app: replica,
        user: driver.user.clone(),
        ..driver
    };
    let acknowledged_ids = RefCell::new(HashSet::new());
    let failure_count = Cell::new(0);
    let is_finished = Cell::new(false);

    let run_writer = async |driver: &Driver<'_>| {
        while !is_finished.get() {
            let response = driver.put_record("/charge-sessions", json!({})).await;
            if response.status_code().is_success() {
                let id = response.json::<Value>()["id"].clone();
                acknowledged_ids.borrow_mut().insert(id);
            } else {
                response.assert_problem(503, "service_unavailable");
                failure_count.update(|count| count + 1);
            }
        }
    };
    let wait_for_acknowledgements = async || {
        let expected_count = acknowledged_ids.borrow().len() + ACKNOWLEDGED_WRITES_PER_PHASE;
        wait_until(async || acknowledged_ids.borrow().len() >= expected_count).await;
    };
    let run_outage = async {
        wait_for_acknowledgements().await;
        begin_outage().await;
        wait_until(async || failure_count.get() >= FAILED_WRITES_IN_OUTAGE).await;
        end_outage().await;
        wait_for_acknowledgements().await;
        is_finished.set(true);
    };
    let writers = [&driver, &replica_driver].repeat(WRITERS_PER_REPLICA);
    tokio::join!(join_all(writers.into_iter().map(&run_writer)), run_outage);

    Recovery {
        driver,
        socket,
        acknowledged_ids: acknowledged_ids.take(),
    }
}

impl Recovery<'_> {
    pub async fn assert_acknowledged_writes_are_stored(&self) {
        let sessions = self.driver.list_records("/charge-sessions").await;
        let stored_ids = sessions
            .iter()
            .map(|session| session["id"].clone())
            .collect();
        let lost_ids: Vec<_> = self.acknowledged_ids.difference(&stored_ids).collect();
        assert!(lost_ids.is_empty(), "lost sessions: {lost_ids:?}");
    }

    /// Asserts that the socket gets `resync`, and then a report made on the other replica.
    pub async fn assert_live_updates_resume(&mut self) {
        assert_eq!(
            self.socket.receive_event().await,
            json!({ "type": "resync" })
        );
        let Driver { app, user, .. } = &self.driver;
        app.report_status(user, STATION_ID, "faulty")
            .await
            .assert_status_ok();
        assert_eq!(self.socket.receive_event().await["status"], "faulty");
    }
}
