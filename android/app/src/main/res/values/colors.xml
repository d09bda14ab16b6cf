<resources>
    <color name="brand">#1A508C</color>
    <color name="control">@color/brand</color>
</resources>
