use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::accounts::count_status;
use crate::support::{Driver, RECORD_PATHS, TestApp};

#[tokio::test]
async fn lists_record_exactly_as_saved() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    for path in RECORD_PATHS {
        let id = Uuid::new_v4();
        let record = driver.build_input(path, json!({ "id": id }));

        driver
            .put(&format!("{path}/{id}"), &record)
            .await
            .assert_json(&record);

        assert_eq!(driver.list_records(path).await, [record]);
    }
}

#[tokio::test]
async fn stores_concurrently_replayed_put_once() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    for path in RECORD_PATHS {
        let record_path = format!("{path}/{}", Uuid::new_v4());
        let input = driver.build_input(path, json!({}));

        let responses =
            join_all((0..3).map(|_| driver.put(&record_path, &input).into_future())).await;

        assert_eq!(count_status(&responses, 200), 3);
        assert_eq!(driver.list_records(path).await.len(), 1);
    }
}

#[tokio::test]
async fn keeps_last_write() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let path = driver.create_record("/charge-sessions", json!({})).await;
    let changes = json!({ "amountTry": 300.0, "odometerKm": null });

    driver
        .put(&path, &driver.build_input("/charge-sessions", changes))
        .await;

    let session = &driver.list_records("/charge-sessions").await[0];
    assert_eq!(session["amountTry"], 300.0);
    assert!(session["odometerKm"].is_null());
}

#[tokio::test]
async fn accepts_repeated_delete() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    for path in RECORD_PATHS {
        let record_path = driver.create_record(path, json!({})).await;

        driver.delete(&record_path).await.assert_status_success();
        driver.delete(&record_path).await.assert_status_success();

        assert!(driver.list_records(path).await.is_empty());
    }
}

#[tokio::test]
async fn lists_charge_sessions_newest_first() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    for date in ["2027-01-05", "2027-01-12", "2026-12-31"] {
        driver
            .create_record("/charge-sessions", json!({ "date": date }))
            .await;
    }

    let sessions = driver.list_records("/charge-sessions").await;

    let dates: Vec<_> = sessions.iter().map(|session| &session["date"]).collect();
    assert_eq!(dates, ["2027-01-12", "2027-01-05", "2026-12-31"]);
}

#[tokio::test]
async fn creates_open_reminder_from_title_alone() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let input = json!({ "vehicleId": driver.vehicle_id, "title": "Polen filtresi" });

    let response = driver
        .put(&format!("/reminders/{}", Uuid::new_v4()), &input)
        .await;

    response.assert_json_contains(&json!({ "state": "open", "note": "", "dueDate": null }));
}
