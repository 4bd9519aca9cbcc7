use entity::vehicle_photo;
use futures_util::future::join_all;
use sea_orm::{EntityTrait, PaginatorTrait};
use serde_json::json;

use crate::accounts::count_status;
use crate::support::{Driver, ProblemAssertions, RECORD_PATHS, TestApp};

async fn list_primary_flags(driver: &Driver<'_>) -> Vec<bool> {
    let vehicles = driver.list_records("/vehicles").await;
    vehicles
        .iter()
        .map(|vehicle| vehicle["isPrimary"] == true)
        .collect()
}

#[tokio::test]
async fn makes_first_vehicle_primary() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    driver.create_record("/vehicles", json!({})).await;

    assert_eq!(list_primary_flags(&driver).await, [true, false]);
}

#[tokio::test]
async fn moves_primary_flag_to_chosen_vehicle() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    driver
        .create_record("/vehicles", json!({ "isPrimary": true }))
        .await;

    assert_eq!(list_primary_flags(&driver).await, [false, true]);
}

#[tokio::test]
async fn keeps_primary_flag_when_update_omits_it() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let path = driver
        .create_record("/vehicles", json!({ "isPrimary": true }))
        .await;

    let input = json!({ "modelId": driver.model_id, "nickname": "Boncuk" });
    driver.put(&path, &input).await.assert_status_ok();

    assert_eq!(list_primary_flags(&driver).await, [false, true]);
}

#[tokio::test]
async fn keeps_one_primary_under_concurrent_writes() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    let writes = (0..4).map(|_| driver.put_record("/vehicles", json!({ "isPrimary": true })));
    let responses = join_all(writes).await;

    assert_eq!(count_status(&responses, 200), 4);
    assert_eq!(
        list_primary_flags(&driver)
            .await
            .iter()
            .filter(|flag| **flag)
            .count(),
        1
    );
}

#[tokio::test]
async fn promotes_oldest_vehicle_when_primary_is_deleted() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver.create_record("/vehicles", json!({})).await;
    driver.create_record("/vehicles", json!({})).await;

    driver.delete(&driver.get_vehicle_path()).await;

    assert_eq!(list_primary_flags(&driver).await, [true, false]);
}

#[tokio::test]
async fn deletes_records_and_photo_with_vehicle() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver.add_photo_and_records().await;

    driver
        .delete(&driver.get_vehicle_path())
        .await
        .assert_status_success();

    for path in RECORD_PATHS {
        assert!(driver.list_records(path).await.is_empty(), "{path}");
    }
    assert_eq!(
        vehicle_photo::Entity::find()
            .count(&app.state.database)
            .await
            .unwrap(),
        0
    );
}

#[tokio::test]
async fn keeps_model_that_left_catalogue() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    app.delete_as_editor(&format!("/vehicle-models/{}", driver.model_id))
        .await;

    let model = &driver.list_records("/vehicles").await[0]["model"];
    assert_eq!(model["make"], "Togg");
    assert_eq!(model["active"], false);
}

#[tokio::test]
async fn rejects_21st_vehicle() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    for _ in 1..20 {
        driver.create_record("/vehicles", json!({})).await;
    }

    let response = driver
        .put_record("/vehicles", json!({ "isPrimary": true }))
        .await;

    response.assert_problem(409, "record_limit_reached");
    let primary_flags = list_primary_flags(&driver).await;
    assert_eq!((primary_flags.len(), primary_flags[0]), (20, true));
}
