use serde_json::{Value, json};

use crate::support::TestApp;
use crate::support::cli::{CommandResult, assert_contains};
use crate::support::json::{collect_property, merge_json};

const MODEL_HEADER: &str = "make,model,wltpCombinedKm,wltpCityKm,batteryKwh,accel0to100S,dcChargeMin,dcChargeFromPct,dcMaxKw,priceTry,priceDate,source";
const TARIFF_HEADER: &str =
    "operator,acTryPerKwh,dcTryPerKwh,highPowerDcTryPerKwh,highPowerThresholdKw,updatedAt,source";

async fn import_models(app: &TestApp, rows: &str) -> CommandResult {
    app.run_import(
        &["import-vehicle-models"],
        format!("{MODEL_HEADER}\n{rows}\n"),
    )
    .await
}

async fn import_tariffs(app: &TestApp, rows: &str) -> CommandResult {
    app.run_import(&["import-tariffs"], format!("{TARIFF_HEADER}\n{rows}\n"))
        .await
}

fn format_model_row(price_try: u32, price_date: &str) -> String {
    format!("TOGG,t10x,400,,60,,30,,150,{price_try},{price_date},")
}

async fn list_property(app: &TestApp, path: &str, name: &str) -> Vec<Value> {
    collect_property(&app.get_json(path).await, name)
}

/// Asserts that `path` lists one item, which has `expected_properties`.
async fn assert_only_item(app: &TestApp, path: &str, expected_properties: Value) {
    let items = app.get_json(path).await;
    assert_eq!(
        items,
        json!([merge_json(items[0].clone(), expected_properties)])
    );
}

#[tokio::test]
async fn imports_bundled_models() {
    let app = TestApp::start().await;

    app.run_command(&["import-vehicle-models", "data/vehicle-models.csv"])
        .await
        .unwrap();

    assert!(list_property(&app, "/vehicle-models", "id").await.len() >= 60);
}

#[tokio::test]
async fn imports_bundled_tariffs() {
    let app = TestApp::start().await;

    app.run_command(&["import-tariffs", "data/tariffs.csv"])
        .await
        .unwrap();

    let operators = list_property(&app, "/tariffs", "operator").await;
    assert!(operators.contains(&json!("ZES")));
}

#[tokio::test]
async fn reads_models_as_turkish_excel_saves_them() {
    let app = TestApp::start().await;
    let content = "\u{feff}Ocak listesi, güncel;;\r\n;;\r\n\
        MAKE;MODEL;WLTPCOMBİNEDKM;WLTPCİTYKM;BATTERYKWH;ACCEL0TO100S;DCCHARGEMİN;DCCHARGEFROMPCT;DCMAXKW;PRİCETRY;PRİCEDATE;BODYTYPE\r\n\
        Škoda;\"Elroq; 85\";573;;82,5;6,6;28;%20;175;2.500.000;31.12.2026;SUV\r\n;;;;\r\n\r\n";

    app.run_import(&["import-vehicle-models"], content)
        .await
        .unwrap();

    assert_only_item(
        &app,
        "/vehicle-models",
        json!({
            "make": "Škoda", "model": "Elroq; 85", "wltpCombinedKm": 573, "wltpCityKm": null,
            "batteryKwh": 82.5, "accel0to100S": 6.6, "dcChargeFromPct": 20, "priceTry": 2_500_000,
            "priceDate": "2026-12-31", "bodyType": "suv",
        }),
    )
    .await;
}

#[tokio::test]
async fn reads_tariffs_as_turkish_excel_saves_them() {
    let app = TestApp::start().await;
    let content = "\u{feff}Tarifeler\r\n\r\nUpdatedAt;Operator;AcTryPerKwh;DcTryPerKwh\r\n2.01.2027;eşarj;;14,90\r\n;;;\r\n";

    app.run_import(&["import-tariffs"], content).await.unwrap();

    assert_only_item(
        &app,
        "/tariffs",
        json!({
            "operator": "Eşarj", "acTryPerKwh": null, "dcTryPerKwh": 14.9,
            "updatedAt": "2027-01-02T00:00:00Z",
        }),
    )
    .await;
}

#[tokio::test]
async fn replaces_control_characters_in_text() {
    let app = TestApp::start().await;

    import_models(&app, "Togg,T10X\u{1b}V2,400,,60,,,,,1500000,2027-01-02,")
        .await
        .unwrap();

    assert_eq!(
        list_property(&app, "/vehicle-models", "model").await,
        ["T10X V2"]
    );
}

#[tokio::test]
async fn names_line_and_column_of_each_invalid_model_value() {
    let app = TestApp::start().await;
    let rows = "Kia,EV3,605,,\"1,2,3\",,,,,2450000,2026-12-31,\r\n\r\nKia,EV9,5630,,99.8,,,,,6540000,2026-12-31,";

    let error = import_models(&app, rows).await.unwrap_err();

    assert_contains(&error, "line 2, column batteryKwh: \"1,2,3\" is not");
    assert_contains(
        &error,
        "line 4, column wltpCombinedKm: wltpCombinedKm must be at most 1500",
    );
}

#[tokio::test]
async fn names_cause_of_each_invalid_tariff_row() {
    let app = TestApp::start().await;
    let cases = [
        (
            "Trugo,9.950,12,,,2027-01-02,",
            "line 3, column acTryPerKwh: \"9.950\" is ambiguous",
        ),
        (
            "Trugo,9,12,,,01/02/2027,",
            "line 3, column updatedAt: \"01/02/2027\"",
        ),
        (
            "Trugo,9,12,15,,2027-01-02,",
            "line 3, column highPowerThresholdKw",
        ),
        (
            "Trugo,9,12,,,2027-01-02,a,b",
            "line 3, column 8: \"b\" has no header",
        ),
        (
            "Trugo,9,1",
            "line 3, column updatedAt: updatedAt is required",
        ),
        (
            "ZES,9,12,,,2027-01-02,",
            "line 3, column operator: repeats line 2",
        ),
        (
            "Trugo,9,12,,,2027-01-02,\"a\nKES,9,12,,,2027-01-02,",
            "line 3, column source",
        ),
    ];

    for (row, expected_message) in cases {
        let result = import_tariffs(&app, &format!("zes,9,12,,,2027-01-02,\n{row}")).await;
        assert_contains(&result.unwrap_err(), expected_message);
    }
}

#[tokio::test]
async fn writes_nothing_if_one_row_is_invalid() {
    let app = TestApp::start().await;

    import_tariffs(&app, "zes,9,12,,,2027-01-02,\nTrugo,free,,,,2027-01-02,")
        .await
        .unwrap_err();

    assert_eq!(app.get_json("/tariffs").await, json!([]));
}

#[tokio::test]
async fn names_cause_of_unreadable_file() {
    let app = TestApp::start().await;
    let cases: [(&[u8], _); 4] = [
        (b"", "no header line"),
        (TARIFF_HEADER.as_bytes(), "no rows"),
        (
            b"operator,acTryPerKwh,updatedAt\nzes,9,2027-01-02",
            "lacks column dcTryPerKwh",
        ),
        (b"operator;dcTryPerKwh\ne\xfearj;9", "CSV UTF-8"),
    ];

    for (content, expected_message) in cases {
        let error = app
            .run_import(&["import-tariffs"], content)
            .await
            .unwrap_err();
        assert_contains(&error, expected_message);
    }
}

#[tokio::test]
async fn updates_model_with_same_folded_name_from_newer_row() {
    let app = TestApp::start().await;
    let id = app.create_vehicle_model(json!({ "bodyType": "suv" })).await;

    import_models(&app, &format_model_row(1_700_000, "2027-01-11"))
        .await
        .unwrap();

    let expected_model = json!({ "id": id, "priceTry": 1_700_000, "bodyType": "suv" });
    assert_only_item(&app, "/vehicle-models", expected_model).await;
}

#[tokio::test]
async fn retains_edited_model_unless_row_is_newer() {
    let app = TestApp::start().await;
    app.create_vehicle_model(json!({})).await;

    for price_date in ["2027-01-09", "2027-01-10"] {
        let summary = import_models(&app, &format_model_row(1_700_000, price_date)).await;
        assert_contains(&summary.unwrap(), "1 skipped");
    }

    assert_eq!(
        list_property(&app, "/vehicle-models", "priceTry").await,
        [1_500_000]
    );
}

#[tokio::test]
async fn deleted_model_stays_inactive() {
    let app = TestApp::start().await;
    let id = app.create_vehicle_model(json!({})).await;
    app.delete_as_editor(&format!("/vehicle-models/{id}")).await;

    import_models(&app, &format_model_row(1_700_000, "2027-01-11"))
        .await
        .unwrap();

    assert_eq!(app.get_json("/vehicle-models").await, json!([]));
}

#[tokio::test]
async fn corrects_imported_tariff_of_same_date() {
    let app = TestApp::start().await;
    import_tariffs(&app, "zes,9,21,,,2027-01-02,")
        .await
        .unwrap();

    import_tariffs(&app, "ZES,9,12,,,2027-01-02,")
        .await
        .unwrap();

    assert_eq!(list_property(&app, "/tariffs", "dcTryPerKwh").await, [12.0]);
}

#[tokio::test]
async fn retains_newer_edited_tariff() {
    let app = TestApp::start().await;
    app.create_tariff(json!({})).await;

    import_tariffs(&app, "zes,9,12,,,2027-01-02,")
        .await
        .unwrap();

    assert_eq!(
        list_property(&app, "/tariffs", "dcTryPerKwh").await,
        [12.99]
    );
}

#[tokio::test]
async fn retains_tariff_edited_on_same_date_in_turkey() {
    let app = TestApp::start().await;
    app.clock.set_time("2027-01-01T22:00:00Z");
    app.create_tariff(json!({})).await;

    let summary = import_tariffs(&app, "zes,9,12,,,2027-01-02,").await;

    assert_contains(&summary.unwrap(), "1 skipped");
}
