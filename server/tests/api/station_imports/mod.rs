mod ocpi;

use sea_orm::{ConnectionTrait, DbBackend, Statement, TransactionTrait};
use serde_json::{Value, json};

use crate::support::cli::{CommandResult, assert_contains, write_temporary_file};
use crate::support::json::{collect_property, merge_json};
use crate::support::stations::get_station_path;
use crate::support::{Driver, TestApp, wait_until};

const EPDK_COMMAND: [&str; 2] = ["import-stations", "--format=epdk"];

fn build_epdk_station(id: &str, overrides: Value) -> Value {
    let defaults = json!({
        "sarjIstasyonuNo": id, "sarjIstasyonuAdi": "Moda  Otoparkı", "marka": "zes",
        "adres": "Kadıköy / İSTANBUL", "enlem": 41.0, "boylam": 29.0, "hizmetSekli": "HALKA_ACIK",
        "soketler": [{ "soketTipi": "AC", "soketTuru": "AC_TYPE2", "soketGucu": "7.4" }],
    });
    merge_json(defaults, overrides)
}

fn build_epdk_stations(ids: &[&str]) -> Vec<Value> {
    ids.iter()
        .map(|id| build_epdk_station(id, json!({})))
        .collect()
}

async fn import_epdk(app: &TestApp, stations: Vec<Value>) -> CommandResult {
    app.run_import(&EPDK_COMMAND, json!({ "data": stations }).to_string())
        .await
}

/// Starts the server and imports the EPDK stations `A`, `B` and `C`.
async fn start_with_three_stations() -> TestApp {
    let app = TestApp::start().await;
    import_epdk(&app, build_epdk_stations(&["A", "B", "C"]))
        .await
        .unwrap();
    app
}

async fn list_station_ids(app: &TestApp) -> Vec<Value> {
    collect_property(&app.get_json("/stations/nearby?lat=41&lng=29").await, "id")
}

async fn wait_until_session_is_blocked(app: &TestApp) {
    let sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let statement = Statement::from_string(DbBackend::Postgres, sql);
    let database = &app.state.database;
    wait_until(async || {
        database
            .query_one_raw(statement.clone())
            .await
            .unwrap()
            .is_some()
    })
    .await;
}

#[tokio::test]
async fn imports_epdk_fields() {
    let app = TestApp::start().await;
    let file = json!({ "generatedAt": "2026-12-31T21:00:00+00:00", "data": build_epdk_stations(&["ŞRJ/1"]) });

    app.run_import(&EPDK_COMMAND, format!("\u{feff}{file}"))
        .await
        .unwrap();

    app.server
        .get(&get_station_path("ŞRJ/1"))
        .await
        .assert_json_contains(&json!({
            "name": "Moda Otoparkı", "operator": "ZES", "address": "Kadıköy / İstanbul",
            "lat": 41.0, "lng": 29.0, "cachedAt": "2026-12-31T21:00:00Z",
            "connectors": [{ "type": "Type2", "powerKw": 7.4, "isDc": false }],
        }));
}

#[tokio::test]
async fn writes_epdk_name_in_title_case() {
    let app = TestApp::start().await;
    let station = build_epdk_station("A", json!({ "sarjIstasyonuAdi": "AYDIN FORUM AVM" }));

    import_epdk(&app, vec![station]).await.unwrap();

    assert_eq!(app.get_json("/stations/A").await["name"], "Aydın Forum AVM");
}

#[tokio::test]
async fn summarizes_changes() {
    let app = start_with_three_stations().await;
    let mut stations = build_epdk_stations(&["A", "D"]);
    stations.push(build_epdk_station("B", json!({ "marka": "Trugo" })));
    stations.push(build_epdk_station("E", json!({ "hizmetSekli": "OZEL" })));

    let summary = import_epdk(&app, stations).await.unwrap();

    assert_contains(
        &summary,
        "1 added, 1 changed, 1 unchanged, 1 deactivated, 1 skipped",
    );
}

#[tokio::test]
async fn states_reason_for_each_skipped_station() {
    let app = TestApp::start().await;
    let mut stations = build_epdk_stations(&["A", "A"]);
    stations.push(build_epdk_station("B", json!({ "hizmetSekli": "OZEL" })));
    stations.push(build_epdk_station("C", json!({ "enlem": null })));
    stations.push(build_epdk_station("D", json!({ "soketler": [] })));

    let summary = import_epdk(&app, stations).await.unwrap();

    for expected in [
        "repeated id: A",
        "private site: B",
        "coordinates: C",
        "connector: D",
    ] {
        assert_contains(&summary, expected);
    }
    assert_eq!(list_station_ids(&app).await, ["A"]);
}

#[tokio::test]
async fn deactivates_omitted_station_without_restart() {
    let app = start_with_three_stations().await;
    assert_eq!(list_station_ids(&app).await, ["A", "B", "C"]);

    import_epdk(&app, build_epdk_stations(&["A", "B"]))
        .await
        .unwrap();

    assert_eq!(list_station_ids(&app).await, ["A", "B"]);
    assert_eq!(app.get_json("/stations/C").await["active"], false);
}

#[tokio::test]
async fn logged_session_retains_name_of_deactivated_station() {
    let app = start_with_three_stations().await;
    let driver = Driver::create(&app).await;
    let session = json!({ "stationId": "C", "stationName": "Moda Otoparkı" });
    driver.create_record("/charge-sessions", session).await;

    import_epdk(&app, build_epdk_stations(&["A", "B"]))
        .await
        .unwrap();

    let sessions = driver.list_records("/charge-sessions").await;
    assert_eq!(sessions[0]["stationName"], "Moda Otoparkı");
}

#[tokio::test]
async fn reactivates_station_that_is_listed_again() {
    let app = start_with_three_stations().await;
    import_epdk(&app, build_epdk_stations(&["A", "B"]))
        .await
        .unwrap();

    import_epdk(&app, build_epdk_stations(&["A", "B", "C"]))
        .await
        .unwrap();

    assert_eq!(list_station_ids(&app).await, ["A", "B", "C"]);
}

#[tokio::test]
async fn refuses_to_deactivate_most_stations() {
    let app = start_with_three_stations().await;

    let error = import_epdk(&app, build_epdk_stations(&["A", "D"]))
        .await
        .unwrap_err();

    assert_contains(&error, "would deactivate 2 of the 3");
    assert_eq!(list_station_ids(&app).await, ["A", "B", "C"]);
}

#[tokio::test]
async fn deactivates_most_stations_with_override_flag() {
    let app = start_with_three_stations().await;
    let command = [&EPDK_COMMAND[..], &["--allow-mass-deactivation"]].concat();

    app.run_import(&command, json!(build_epdk_stations(&["A"])).to_string())
        .await
        .unwrap();

    assert_eq!(list_station_ids(&app).await, ["A"]);
}

#[tokio::test]
async fn retains_stations_after_corrupt_file() {
    let app = start_with_three_stations().await;
    let cases = [
        (
            r#"{"data": [{"sarjIstasyonuNo": "A""#,
            "is not complete, valid JSON",
        ),
        (
            r#"{"message": "quota exceeded"}"#,
            "expected an EPDK response",
        ),
        (
            r#"{"data": [{"sarjIstasyonuNo": "A"}]}"#,
            "station 1 in the file: missing field `hizmetSekli`",
        ),
    ];

    for (content, expected_message) in cases {
        assert_contains(
            &app.run_import(&EPDK_COMMAND, content).await.unwrap_err(),
            expected_message,
        );
    }

    assert_eq!(list_station_ids(&app).await, ["A", "B", "C"]);
}

#[tokio::test]
async fn retains_stations_after_import_is_killed_midway() {
    let app = start_with_three_stations().await;
    // The import inserts D, then waits for this lock to deactivate C.
    let blocker = app.state.database.begin().await.unwrap();
    blocker
        .execute_unprepared("SELECT FROM stations WHERE id = 'C' FOR SHARE")
        .await
        .unwrap();
    let file = write_temporary_file(json!(build_epdk_stations(&["A", "B", "D"])).to_string());
    let mut import = app
        .database
        .create_command(&EPDK_COMMAND)
        .arg(file.path())
        .spawn()
        .unwrap();
    wait_until_session_is_blocked(&app).await;

    import.kill().await.unwrap();
    blocker.rollback().await.unwrap();

    let summary = import_epdk(&app, build_epdk_stations(&["A", "B", "C"]))
        .await
        .unwrap();
    assert_contains(&summary, "0 added, 0 changed, 3 unchanged, 0 deactivated");
}
